const CloudSyncRows = () => null;

export default CloudSyncRows;
