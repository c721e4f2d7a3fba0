const SIZE_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** Returns for example "12 KB" or "1.4 GB", in the decimal units that phones display. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= 1e9) return `${SIZE_FORMAT.format(sizeBytes / 1e9)} GB`;
  if (sizeBytes >= 1e6) return `${SIZE_FORMAT.format(sizeBytes / 1e6)} MB`;
  return `${SIZE_FORMAT.format(Math.ceil(sizeBytes / 1e3))} KB`;
}
