export { httpTransport as deviceTransport } from '@/api/client';
