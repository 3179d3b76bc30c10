import {useRef, useState} from 'react';

/** A popover in the style of the system menu. */
export default function BrowserContextMenu({label, actions, children}) {
  const buttonRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  function showMenu(menu) {
    if (menu === null || menu.matches(':popover-open')) {
      return;
    }
    menu.showPopover();
    const {right, bottom} = buttonRef.current.getBoundingClientRect();
    menu.style.left = `${Math.max(right - menu.offsetWidth, 0)}px`;
    menu.style.top = `${Math.min(bottom, window.innerHeight - menu.offsetHeight)}px`;
  }

  function renderAction({
    title,
    isDestructive,
    isDisabled,
    isChecked,
    onPress,
  }) {
    return (
      <button
        key={title}
        role={isChecked === undefined ? 'menuitem' : 'menuitemcheckbox'}
        aria-checked={isChecked}
        className={isDestructive ? 'destructive' : undefined}
        disabled={isDisabled}
        onClick={() => {
          setIsOpen(false);
          onPress();
        }}>
        {title}
      </button>
    );
  }

  return (
    <>
      <button
        ref={buttonRef}
        className="menu-trigger"
        aria-label={label}
        aria-haspopup="menu"
        onClick={() => setIsOpen(true)}>
        {children}
      </button>
      {isOpen && (
        <div
          ref={showMenu}
          role="menu"
          aria-label={label}
          popover="auto"
          className="menu"
          onToggle={event => setIsOpen(event.newState === 'open')}>
          {actions.map(renderAction)}
        </div>
      )}
    </>
  );
}
