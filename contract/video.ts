const VIDEO_LINK =
  /^(?:https?:\/\/)?(?:youtu\.be\/|(?:(?:www|m|music)\.)?youtube(?:-nocookie)?\.com\/(?:(?:shorts|live|embed)\/|watch\/?\?(?:[^#\s]*&)?v=))([\w-]{11})\/?(?:[?&#]\S*)?$/i;

// These stand where an id would, and are eleven characters long too.
const NOT_VIDEOS = ['videoseries', 'live_stream'];

export function youTubeId(link: string): string | null {
  const id = VIDEO_LINK.exec(link.trim())?.[1];
  return id && !NOT_VIDEOS.includes(id) ? id : null;
}
