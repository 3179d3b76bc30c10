.notification-banner {
  position: absolute;
  top: 50px;
  right: 8px;
  left: 8px;
  z-index: 2;
  display: grid;
  grid-template-columns: 38px minmax(0, 1fr) auto;
  gap: 0 11px;
  align-items: center;
  max-width: 420px;
  margin: 0 auto;
  padding: 14px;
  border: 0;
  border-radius: 22px;
  background: light-dark(#f7f7f9, #3a4352);
  box-shadow: 0 8px 36px rgb(0 0 0 / 30%);
  color: light-dark(#111827, #f9fafb);
  font:
    15px/20px Roboto,
    sans-serif;
  text-align: start;
  overflow-wrap: anywhere;
  cursor: pointer;
  animation: slide-in-notification 250ms ease-out;
}

/* Notifications that fire together show one after another, newest first. */
.notification-banner:has(~ .notification-banner) {
  display: none;
}

/* The app icon: a notebook cover with its spine and label. */
.notification-banner::before {
  content: '';
  height: 38px;
  border-radius: 9px;
  background:
    linear-gradient(#fffdf6 0 0) 15px 9px / 16px 10px no-repeat,
    linear-gradient(90deg, #d96f00 8px, #ff8800 8px);
}

.notification-banner::after {
  content: 'now';
  align-self: start;
  color: light-dark(#5a6372, #c3cad4);
  font-size: 13px;
}

.notification-banner strong {
  display: block;
  font-weight: 600;
}

@keyframes slide-in-notification {
  from {
    translate: 0 -130px;
  }
}
