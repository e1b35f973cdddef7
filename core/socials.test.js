import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readHandle, SOCIAL_PLATFORMS, socialProfileUrl } from './socials.js';

test('a name, an @name and a pasted link give the same handle', () => {
  for (const typed of [
    'ana.silva',
    ' @Ana.Silva ',
    'instagram.com/ana.silva',
    'https://www.Instagram.com/ana.silva/?igsh=abc',
  ]) {
    assert.equal(readHandle('instagram', typed), 'ana.silva', typed);
  }
});

test("each platform's own profile link reads back as its handle", () => {
  for (const platform of Object.keys(SOCIAL_PLATFORMS)) {
    assert.equal(readHandle(platform, socialProfileUrl({ platform, handle: 'ana_1' })), 'ana_1');
  }
});

test("other sites' links and text that is no handle are refused", () => {
  for (const typed of [
    '',
    '@',
    'ana silva',
    'https://example.com/ana',
    'facebook.com/profile.php?id=1',
    '<b>',
    'a'.repeat(61),
  ]) {
    assert.equal(readHandle('facebook', typed), null, typed);
  }
});
