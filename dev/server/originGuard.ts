import type {IncomingHttpHeaders} from 'node:http';

const LOOPBACK_AUTHORITY = /^(localhost|127\.0\.0\.1)(:\d+)?$/;

/**
 * True only for requests from the app's own page. The Host check prevents DNS
 * rebinding; Sec-Fetch-Site covers cross-site GETs, which carry no Origin.
 */
export function isSameOriginRequest(headers: IncomingHttpHeaders): boolean {
  const {host = '', origin, 'sec-fetch-site': fetchSite} = headers;
  return (
    LOOPBACK_AUTHORITY.test(host) &&
    (origin === undefined || origin === `http://${host}`) &&
    (fetchSite === undefined || fetchSite === 'same-origin')
  );
}
