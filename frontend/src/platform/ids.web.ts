/** `crypto.randomUUID` is missing on plain HTTP, which is how `npm run phone` serves the app. */
export { v4 as newId } from 'uuid';
