import type { Context } from '../../context';
import type { App } from '../../http/app';

export function registerWeather(_app: App, _context: Context): void {}
