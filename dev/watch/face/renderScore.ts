import type { WatchModel } from '@/dev/watch/WatchModel';
import type { WatchScore, WatchSide } from '@/domain/watch/messages';

import { createButton, createElement } from './createElement';

export function renderScore(model: WatchModel, score: WatchScore, warning: string | null): Node {
  const isLocked = score.isScoredElsewhere && !model.isTakingOver;
  const canUndo = score.canUndo || model.pendingTaps.length > 0;

  function renderSide(label: string, color: string, { side, points, isServing }: WatchSide) {
    return createButton(
      `side ${color}`,
      {
        ariaLabel: `${label}: ${points}${isServing ? ', serving' : ''}`,
        disabled: isLocked || !score.canScore,
        onclick: () => model.recordTap(side),
      },
      createElement('span', 'points', String(points)),
      createElement('span', isServing ? 'serving' : '', label),
    );
  }

  return createElement(
    'div',
    'score',
    createButton('back', { ariaLabel: 'Back', onclick: () => (model.isScoreOpen = false) }, '‹'),
    createElement('h1', 'headline', score.headline),
    createElement('p', warning ? 'warning' : 'muted', warning ?? score.detail),
    createElement(
      'div',
      'sides',
      renderSide('Us', 'ball', score.us),
      renderSide('Them', 'blue', score.them),
    ),
    isLocked
      ? createButton('pill', { onclick: () => (model.isTakingOver = true) }, 'Take over')
      : createButton(
          'pill undo',
          { disabled: !canUndo, onclick: () => model.recordTap('undo') },
          'Undo',
        ),
  );
}
