import type {AttachmentInfo} from '@servitakt/domain';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** The formats that React Native's `Image` draws on both platforms. */
export function isViewableImage({
  contentType,
}: Pick<AttachmentInfo, 'contentType'>): boolean {
  return /^image\/(jpeg|png|gif|webp|bmp)$/.test(contentType);
}

export function formatFileSize(size: number, language: string): string {
  return size < MEGABYTE
    ? `${Math.ceil(size / KILOBYTE)} KB`
    : `${(size / MEGABYTE).toLocaleString(language, {maximumFractionDigits: 1})} MB`;
}
