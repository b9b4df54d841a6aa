import { parsedField } from './fields';

const VIDEO_LINK =
  /^(?:https?:\/\/)?(?:youtu\.be\/|(?:(?:www|m|music)\.)?youtube(?:-nocookie)?\.com\/(?:(?:shorts|live|embed)\/|watch\/?\?(?:[^#\s]*&)?v=))([\w-]{11})\/?(?:[?&#]\S*)?$/i;

// These stand where an id would, and are eleven characters long too.
const NOT_VIDEOS = ['videoseries', 'live_stream'];

export function youTubeId(link: string): string | null {
  const id = VIDEO_LINK.exec(link.trim())?.[1];
  return id && !NOT_VIDEOS.includes(id) ? id : null;
}

/** Every spelling of a video's link is cleaned to one. */
export const videoLinkField = parsedField('Video link', 'must point to one YouTube video', (link) => {
  const id = youTubeId(link);
  return id && `https://www.youtube.com/watch?v=${id}`;
});
