export function CrawlScreen(): null {
  return null;
}
