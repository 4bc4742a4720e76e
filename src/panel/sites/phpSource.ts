import { withLastLine } from './vhost';

/** It comes last, so PHP's own location goes first whenever the site has PHP. */
const GUARD = String.raw`location ~* \.php$ { return 404; } # Pilotlight: no PHP source while PHP is off`;

/** Without PHP, nginx hands out `.php` files as text, with any passwords in them. */
export const withSourceHidden = (nginx: string) =>
  nginx.includes(GUARD) ? nginx : withLastLine(nginx, GUARD);

/** For a site that is proxied whole, whose `.php` addresses belong to the target. */
export const withoutSourceGuard = (nginx: string) => nginx.replaceAll(`    ${GUARD}\n`, '');
