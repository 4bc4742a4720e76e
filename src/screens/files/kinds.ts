import type { IconName } from '../../components/Icon';
import { MOST_OPENED_BYTES } from '../../panel/editor/body';
import type { FileEntry } from '../../panel/files/listing';

const byExtension = (kinds: Partial<Record<IconName, string>>) =>
  new Map(
    Object.entries(kinds).flatMap(([icon, extensions]) =>
      extensions.split(' ').map((extension) => [extension, icon as IconName]),
    ),
  );

const textKinds = byExtension({
  'language-php': 'php phtml',
  'language-html5': 'html htm twig tpl',
  'language-css3': 'css scss less',
  'language-javascript': 'js mjs cjs jsx vue',
  'language-typescript': 'ts tsx',
  'language-python': 'py',
  'language-markdown-outline': 'md',
  'code-json': 'json lock map',
  xml: 'xml svg',
  console: 'sh bash',
  'database-outline': 'sql',
  'file-cog-outline': 'env ini conf cnf cfg yml yaml toml htaccess service',
  'file-key-outline': 'pem crt key pub',
  'file-table-outline': 'csv tsv',
  'file-document-outline': 'txt log',
});

const binaryKinds = byExtension({
  'folder-zip-outline': 'zip gz tgz tar bz2 xz zst 7z rar jar war',
  'file-image-outline': 'png jpg jpeg gif webp avif bmp ico tif tiff heic psd',
  'file-video-outline': 'mp4 mov mkv webm avi',
  'file-music-outline': 'mp3 wav ogg flac m4a',
  'file-pdf-box': 'pdf',
  'file-document-outline': 'doc docx odt ppt pptx',
  'file-table-outline': 'xls xlsx ods',
  'format-font': 'ttf otf woff woff2 eot',
  'database-outline': 'db sqlite sqlite3 rdb ibd frm',
  'file-outline': 'so exe dll bin class pyc mo deb rpm iso apk sock',
});

const endingOf = (name: string) => /\.([^.]+)$/.exec(name.toLowerCase())?.[1] ?? '';

export function iconOf({ name, isDir }: Pick<FileEntry, 'name' | 'isDir'>): IconName {
  if (isDir) return 'folder';
  return textKinds.get(endingOf(name)) ?? binaryKinds.get(endingOf(name)) ?? 'file-outline';
}

/** Null for a folder, and for a file that may be text. */
export function whyNotEditable({ name, isDir, sizeBytes }: FileEntry) {
  if (isDir) return null;
  if (binaryKinds.has(endingOf(name))) return 'binary';
  return sizeBytes > MOST_OPENED_BYTES ? 'tooLarge' : null;
}

export const isBrokenLink = ({ linkTarget, modifiedAt }: FileEntry) =>
  linkTarget !== null && modifiedAt === 0;

export const canOpen = (entry: FileEntry) => !isBrokenLink(entry) && !whyNotEditable(entry);

export const isPicture = (entry: FileEntry) =>
  !entry.isDir && !isBrokenLink(entry) && /\.(png|jpe?g|gif|webp|avif|bmp|ico|heic)$/i.test(entry.name);
