export const SOCIAL_PLATFORMS = {
  instagram: { label: 'Instagram', hosts: ['instagram.com'], base: 'https://instagram.com/' },
  tiktok: { label: 'TikTok', hosts: ['tiktok.com'], base: 'https://tiktok.com/@' },
  youtube: { label: 'YouTube', hosts: ['youtube.com'], base: 'https://youtube.com/@' },
  x: { label: 'X', hosts: ['x.com', 'twitter.com'], base: 'https://x.com/' },
  facebook: { label: 'Facebook', hosts: ['facebook.com'], base: 'https://facebook.com/' },
  linkedin: { label: 'LinkedIn', hosts: ['linkedin.com'], base: 'https://linkedin.com/in/' },
};

const PROFILE_URL = /^(?:https?:\/\/)?(?:\w+\.)?([\w-]+\.\w+)\/(?:in\/)?([^/?#]+)\/?(?:[?#].*)?$/i;
const HANDLE = /^[^\s/\\?#@:<>"'%\p{C}]{1,60}$/u;

/** The handle in `name`, `@name` or a pasted profile link; null when there is none. */
export function readHandle(platform, typed) {
  const [, host, name = typed.trim()] = PROFILE_URL.exec(typed.trim()) ?? [];
  if (host && !SOCIAL_PLATFORMS[platform].hosts.includes(host.toLowerCase())) return null;
  const handle = name.replace(/^@/, '').toLowerCase();
  return HANDLE.test(handle) && !handle.endsWith('.php') ? handle : null;
}

export const socialProfileUrl = ({ platform, handle }) =>
  SOCIAL_PLATFORMS[platform].base + encodeURIComponent(handle);
