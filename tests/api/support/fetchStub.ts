afterEach(() => {
  jest.restoreAllMocks();
});

/** Replaces `fetch`, so that no socket opens. Returns the list that records the requests. */
export function stubFetch(handleRequest) {
  const requests = [];
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (url, { method, headers, body, signal }) => {
      const request = {
        url,
        method,
        signal,
        path: decodeURIComponent(new URL(url).pathname).replace('/api/v1', ''),
        authorization: new Headers(headers).get('Authorization'),
        body: body && JSON.parse(body),
      };
      requests.push(request);
      return handleRequest(request);
    });
  return requests;
}

export function createJsonResponse(body, status = 200) {
  return Response.json(body, { status });
}

export function createHtmlResponse() {
  return new Response('<html>Accept the terms to continue</html>', {
    headers: { 'Content-Type': 'text/html' },
  });
}

export function rejectConnection() {
  return Promise.reject(new TypeError('Network request failed'));
}

export function stallHeaders({ signal }) {
  return rejectOnAbort(signal);
}

export function stallBody({ signal }) {
  return new Response(new ReadableStream({ pull: () => rejectOnAbort(signal) }));
}

function rejectOnAbort(signal) {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}
