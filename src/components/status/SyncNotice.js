const SyncNotice = () => null;

export default SyncNotice;
