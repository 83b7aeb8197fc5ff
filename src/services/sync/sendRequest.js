/** Returns the response to `request`. Counts a timeout against each route in `transfers`. */
export async function sendRequest({ callFunction }, { timeoutCounts }, { request, transfers }) {
  try {
    const response = await callFunction('syncRoutes', request);
    for (const { record } of transfers) timeoutCounts.delete(record.id);
    return response;
  } catch (error) {
    // Only a record that is pushed alone can exceed the request limit.
    if (error.code === 'REQUEST_TOO_LARGE' && request.records.length === 1) {
      const results = [{ id: request.records[0].id, status: 'REJECTED', field: 'size' }];
      const { cursor } = request;
      return { results, records: [], tracks: [], cursor, hasMore: true, remainingCount: 1 };
    }
    if (error.code === 'TIMEOUT') {
      for (const { record } of transfers) {
        timeoutCounts.set(record.id, (timeoutCounts.get(record.id) ?? 0) + 1);
      }
    }
    throw error;
  }
}
