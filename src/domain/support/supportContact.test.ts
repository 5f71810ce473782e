import { createSupportLink } from './supportContact';

test.each([
  ['https://support.example/chat', 'https://support.example/chat?text=a%20%26%0Ab'],
  ['https://support.example/send?to=1', 'https://support.example/send?to=1&text=a%20%26%0Ab'],
])('appends the encoded message to supportUrl=%s', (supportUrl, expectedLink) => {
  expect(createSupportLink(supportUrl, 'a &\nb')).toBe(expectedLink);
});
