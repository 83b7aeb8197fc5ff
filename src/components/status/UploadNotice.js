const UploadNotice = () => null;

export default UploadNotice;
