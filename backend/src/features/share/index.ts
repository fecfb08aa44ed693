import type { Context } from '../../context';
import type { App } from '../../http/app';

export function registerShare(_app: App, _context: Context): void {}
