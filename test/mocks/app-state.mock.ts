const listeners = new Set();

export const appStateMock = {
  currentState: 'active',

  addEventListener(eventName, listener) {
    if (eventName === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },

  emitChange(appState) {
    this.currentState = appState;
    for (const listener of [...listeners]) listener(appState);
  },
};
