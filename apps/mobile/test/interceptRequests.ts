import axios from 'axios';

afterEach(() => {
  axios.interceptors.request.clear();
  axios.interceptors.response.clear();
});

/** Returns an array that receives the path of each later request of the app. */
export function recordRequestPaths() {
  const paths = [];
  axios.interceptors.request.use(request => {
    paths.push(request.url);
    return request;
  });
  return paths;
}

/**
 * Withholds the server's responses to matching requests from the app until `releaseResponses` is
 * called. `firstResponse` resolves once the server has sent one of them.
 */
export function deferResponses(matchesRequest) {
  let releaseResponses;
  let resolveFirstResponse;
  const releaseSignal = new Promise(resolve => (releaseResponses = resolve));
  const firstResponse = new Promise(resolve => (resolveFirstResponse = resolve));
  axios.interceptors.response.use(async response => {
    if (matchesRequest(response.config)) {
      resolveFirstResponse();
      await releaseSignal;
    }
    return response;
  });
  return { firstResponse, releaseResponses };
}

/** Passes the next matching request to `handleRequest`, as a function that sends it. */
export function interceptNextRequest(matchesRequest, handleRequest) {
  const interceptorId = axios.interceptors.request.use(request => {
    if (!matchesRequest(request)) return request;
    axios.interceptors.request.eject(interceptorId);
    const sendRequest = axios.getAdapter(request.adapter);
    return { ...request, adapter: config => handleRequest(() => sendRequest(config)) };
  });
}
