import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import MicrophoneIcon from 'react-native-heroicons/outline/MicrophoneIcon';

export const PAGE_TYPE_OPTIONS = [
  {
    value: 'note',
    icon: DocumentTextIcon,
    title: 'Text note',
    description: 'Write, format and paste',
  },
  {
    value: 'voice',
    icon: MicrophoneIcon,
    title: 'Voice note',
    description: 'Record up to an hour at a time',
  },
  {
    value: 'checklist',
    icon: CheckCircleIcon,
    title: 'Checklist',
    description: 'Tick things off',
  },
];
