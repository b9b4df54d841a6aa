import { youTubeId } from '../video';
import { parsedField } from './fields';

/** Every spelling of a video's link is cleaned to one. */
export const videoLinkField = parsedField('Video link', 'must point to one YouTube video', (link) => {
  const id = youTubeId(link);
  return id && `https://www.youtube.com/watch?v=${id}`;
});
