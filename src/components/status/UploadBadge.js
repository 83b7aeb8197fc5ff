const UploadBadge = () => null;

export default UploadBadge;
