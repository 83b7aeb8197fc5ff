const SnapNotice = () => null;

export default SnapNotice;
