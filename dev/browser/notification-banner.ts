import type { ReminderNotification } from '@/models/reminders/reminder';
import { SNOOZE_LABEL } from '@/models/reminders/snooze';

export type BannerAction = 'open' | 'snooze' | 'dismiss';

const BANNER_STYLE = `position: fixed; z-index: 10000; top: 8px; left: 8px; right: 8px;
  max-width: 420px; margin: auto; display: flex; flex-wrap: wrap; overflow: hidden;
  border-radius: 20px; background: #2b3133; box-shadow: 0 8px 24px #0005`;
const BUTTON_STYLE = `border: 0; background: none; color: #fff; cursor: pointer;
  font: 15px/1.35 system-ui, sans-serif`;
const CONTENT_STYLE = 'width: 100%; padding: 14px 16px; text-align: left; overflow-wrap: anywhere';
const ACTION_STYLE = 'flex: 1; min-height: 44px; border-top: 1px solid #fff3';

/** Appends a banner that imitates a system notification to the page, and returns it. */
export function showNotificationBanner(
  { kind, title, body }: ReminderNotification,
  onAction: (action: BannerAction) => void,
): HTMLElement {
  const banner = document.createElement('div');
  banner.role = 'alert';
  banner.ariaLabel = 'Notification';
  banner.style.cssText = BANNER_STYLE;

  function appendButton(action: BannerAction, style: string, ...content: (Node | string)[]): void {
    const button = document.createElement('button');
    button.style.cssText = `${BUTTON_STYLE}; ${style}`;
    button.append(...content);
    button.addEventListener('click', () => onAction(action));
    banner.append(button);
  }

  const heading = document.createElement('strong');
  heading.style.display = 'block';
  heading.textContent = title;
  appendButton('open', CONTENT_STYLE, heading, body);
  if (kind !== 'notice') appendButton('snooze', ACTION_STYLE, SNOOZE_LABEL);
  appendButton('dismiss', ACTION_STYLE, 'Dismiss');
  return document.body.appendChild(banner);
}
