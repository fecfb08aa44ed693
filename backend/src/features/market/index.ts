import type { Context } from '../../context';
import type { App } from '../../http/app';
import type { Media } from '../media';

export function registerMarket(_app: App, _context: Context, _media: Media): void {}
