import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { FocusedTitle } from '@/shared/components/focused-title';
import { Notice } from '@/shared/components/notice';

import { CoveredContext } from './covered-context';
import { useOverlay } from './overlay-context';
import { OverlayHost } from './overlay-host';

function ToastTrigger() {
  const { showToast } = useOverlay();
  useEffect(() => showToast('Saved to Margaret’s page'), [showToast]);
  return null;
}

/** Renders `element` covered for 10 s, and returns a function that uncovers it. */
function renderCovered(element) {
  const createTree = (isCovered) => (
    <CoveredContext value={isCovered}>
      <OverlayHost>{element}</OverlayHost>
    </CoveredContext>
  );
  render(createTree(true));
  act(() => jest.advanceTimersByTime(10_000));
  return () => screen.rerender(createTree(false));
}

beforeEach(() => jest.useFakeTimers());

it('defers an announcement until it is uncovered', () => {
  const uncoverTree = renderCovered(<Notice title="Not enough space" />);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

  uncoverTree();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not enough space');
});

it('defers a toast until it is uncovered', () => {
  const uncoverTree = renderCovered(<ToastTrigger />);
  expect(screen.queryByText('Saved to Margaret’s page')).toBeNull();

  uncoverTree();

  expect(screen.getByText('Saved to Margaret’s page')).toBeOnTheScreen();
});

it('keeps the screen reader’s focus off a covered title', () => {
  renderCovered(<FocusedTitle>Margaret</FocusedTitle>);

  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
});
