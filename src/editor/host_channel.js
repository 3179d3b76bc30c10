export function sendToHost(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/**
 * Android dispatches host messages on `document`, sometimes twice, and iOS on
 * `window`. A capture listener sees both, and increasing ids drop the repeats.
 */
export function listenToHost(handlersByType) {
  let lastMessageId = 0;
  window.addEventListener(
    'message',
    event => {
      const message = JSON.parse(event.data);
      if (message.messageId > lastMessageId) {
        lastMessageId = message.messageId;
        handlersByType[message.type](message);
      }
    },
    {capture: true},
  );
}
