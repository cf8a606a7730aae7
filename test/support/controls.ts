/** Calls a development control, named as in "POST /clock". */
export async function control(url, route, fields) {
  const [method, path] = route.split(" ");
  const headers = { "Content-Type": "application/json" };
  const response = await fetch(url + path, { method, headers, body: JSON.stringify(fields) });
  return { status: response.status, ...(await response.json()) };
}
