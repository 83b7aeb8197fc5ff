const SyncBadge = () => null;

export default SyncBadge;
