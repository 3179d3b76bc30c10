import {useState} from 'react';
import {Pressable} from 'react-native';

export default function FakeContextMenu({label, actions, children}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => setIsOpen(true)}>
        {children}
      </Pressable>
      {isOpen &&
        actions.map(({title, isDisabled, onPress}) => (
          <Pressable
            key={title}
            role="menuitem"
            aria-label={title}
            disabled={isDisabled}
            onPress={() => {
              setIsOpen(false);
              onPress();
            }}
          />
        ))}
    </>
  );
}
