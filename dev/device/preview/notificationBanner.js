const BANNER_DURATION_MS = 6000;
const BANNER_CSS = `
  position: fixed; top: 8px; left: 50%; translate: -50%; z-index: 1000;
  display: grid; gap: 2px; width: min(374px, 100vw - 16px); padding: 12px 16px;
  border: 0; border-radius: 20px; background: #f4f4f6; color: #111;
  box-shadow: 0 8px 28px rgb(0 0 0 / 25%); cursor: pointer;
  font: 14px system-ui, sans-serif; text-align: left;
`;

function createTextElement(tagName, textContent) {
  return Object.assign(document.createElement(tagName), { textContent });
}

/** Returns a function that takes the shown notifications and displays the newest once. */
export function createNotificationBanner({ onPress }) {
  const displayedNotifications = new WeakSet();
  const banner = document.createElement('button');
  banner.dataset.testid = 'notification-banner';
  banner.style.cssText = BANNER_CSS;
  let currentNotification = null;
  let hideTimer = null;

  banner.addEventListener('click', () => onPress(currentNotification));

  function showBanner(notification) {
    currentNotification = notification;
    displayedNotifications.add(notification);
    banner.replaceChildren(
      createTextElement('small', 'Porchlight'),
      createTextElement('strong', notification.title),
      createTextElement('span', notification.body ?? ''),
    );
    document.body.append(banner);
    clearTimeout(hideTimer);
    hideTimer = setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }

  return function updateBanner(notifications) {
    const newestNotification = notifications.at(-1);
    if (newestNotification && !displayedNotifications.has(newestNotification)) {
      showBanner(newestNotification);
    } else if (!notifications.includes(currentNotification)) {
      banner.remove();
    }
  };
}
