/** Resolves to the URI of a temporary copy. */
export async function downloadVideo(url: string): Promise<string> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  return URL.createObjectURL(await response.blob());
}
