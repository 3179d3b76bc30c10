const DISPLAY_DURATION_MS = 20000;

/** Draws a notification over the app, in the style of a system banner. */
export function showNotificationBanner({title, body = ''}, onPress) {
  const heading = document.createElement('strong');
  heading.textContent = title;
  const content = document.createElement('span');
  content.append(heading, body);

  const banner = document.createElement('button');
  banner.className = 'notification-banner';
  banner.ariaLabel = `Notification: ${title}`;
  banner.append(content);
  banner.addEventListener('click', () => {
    banner.remove();
    onPress();
  });
  document.querySelector('.device-screen').append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}
