import uniqueId from 'lodash/uniqueId';

import { openRelaySocket, type RelayUpdate } from '@/dev/watch/relaySocket';
import { SYNC_INTERVAL_MS, WatchModel } from '@/dev/watch/WatchModel';
import { formatCount } from '@/domain/format/text';

import { createButton } from './createElement';
import { renderMessage, renderSchedule } from './renderSchedule';
import { renderScore } from './renderScore';

const screenElement = document.getElementById('screen') as HTMLElement;
const outOfReachCheckbox = document.getElementById('out-of-reach') as HTMLInputElement;

let relayUpdate: RelayUpdate = { isPhoneConnected: false, snapshotJson: null };

const sendToPhone = openRelaySocket(`ws://${location.host}/watch${location.search}`, (text) => {
  relayUpdate = JSON.parse(text) as RelayUpdate;
  const { snapshotJson } = relayUpdate;
  if (snapshotJson !== null && !outOfReachCheckbox.checked) model.receiveSnapshot(snapshotJson);
  updateScreen();
});

const model = new WatchModel({
  send(requestJson) {
    if (isPhoneReachable()) sendToPhone(requestJson);
  },
  // crypto.randomUUID is missing on a LAN address, which is not a secure context.
  createId: () => uniqueId(`tap-${Date.now()}-`),
});

function isPhoneReachable(): boolean {
  return relayUpdate.isPhoneConnected && !outOfReachCheckbox.checked;
}

function getLinkWarning(): string | null {
  const tapCount = model.pendingTaps.length;
  if (isPhoneReachable()) return tapCount > 0 ? `Sending ${formatCount(tapCount, 'tap')}…` : null;
  return tapCount > 0 ? `Out of reach · ${tapCount} saved` : 'Phone out of reach';
}

function renderScreen(): Node {
  const { snapshot, score, rejectedTapCount } = model;
  if (rejectedTapCount > 0) {
    return renderMessage(
      `${formatCount(rejectedTapCount, 'tap')} not counted`,
      'That match can’t be scored any more. Check it on your phone.',
      createButton('pill', { onclick: () => (model.rejectedTapCount = 0) }, 'OK'),
    );
  }
  if (!snapshot) {
    const title = isPhoneReachable() ? 'Connecting…' : 'Phone out of reach';
    return renderMessage(title, 'Open Dinkwell on your phone.');
  }
  if (!snapshot.content) return renderMessage('Signed out', 'Sign in to Dinkwell on your phone.');
  if (score && model.isScoreOpen) return renderScore(model, score, getLinkWarning());
  return renderSchedule(snapshot.content, getLinkWarning(), () => (model.isScoreOpen = true));
}

/** Leaves an unchanged screen in place, which preserves its focus and scroll position. */
function updateScreen(): void {
  const screen = renderScreen();
  if (!screen.isEqualNode(screenElement.firstChild)) screenElement.replaceChildren(screen);
}

outOfReachCheckbox.addEventListener('change', () => model.sendRequest());
document.addEventListener('click', updateScreen);
setInterval(() => model.sendRequest(), SYNC_INTERVAL_MS);
updateScreen();
