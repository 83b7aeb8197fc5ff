/** Returns the response to `request`. Counts a timeout against each of `transfers`. */
export async function sendRequest({ callFunction }, timeouts, { request, transfers }) {
  try {
    const response = await callFunction('syncRoutes', request);
    timeouts.clearTimeouts(transfers);
    return response;
  } catch (error) {
    // Only a record that is pushed alone can exceed the request limit.
    if (error.code === 'REQUEST_TOO_LARGE' && request.records.length === 1) {
      const results = [{ id: request.records[0].id, status: 'REJECTED', field: 'size' }];
      const { cursor, historyId } = request;
      return {
        results,
        records: [],
        tracks: [],
        cursor,
        historyId,
        hasMore: true,
        remainingCount: 1,
      };
    }
    if (error.code === 'TIMEOUT') timeouts.addTimeout(transfers);
    throw error;
  }
}
