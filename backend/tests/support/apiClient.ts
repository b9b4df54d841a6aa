import axios from 'axios';

/**
 * Calls the API over HTTP. `get`, `post` and the rest give the body and throw on a refusal;
 * `attempt` gives `{status, body}` whatever happens.
 */
export function createClient(url, token?) {
  const http = axios.create({
    baseURL: `${url}/api`,
    adapter: 'http',
    proxy: false,
    validateStatus: null,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  async function attempt(method, path, data?, headers?) {
    const response = await http.request({ method, url: path, data, headers });
    return { status: response.status, body: response.data };
  }

  const succeeding = (method) => async (path, data?, headers?) => {
    const { status, body } = await attempt(method, path, data, headers);
    if (status >= 300) throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  };

  return {
    url,
    token,
    attempt,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}

/** The demo mailbox's mail for an address, newest first. All that is due has been sent by then. */
export async function mailTo(url, to) {
  const { data } = await axios.get(`${url}/demo/mail.json`, {
    params: { to },
    adapter: 'http',
    proxy: false,
  });
  return data;
}

/** Every item of a paged list. */
export async function allItems(client, path) {
  const items: unknown[] = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.get(
      `${path}${path.includes('?') ? '&' : '?'}cursor=${encodeURIComponent(cursor)}`,
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
