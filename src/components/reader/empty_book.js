import BookOpenIcon from 'react-native-heroicons/outline/BookOpenIcon';
import EmptyState from '../common/empty_state';
import OptionRow from '../common/option_row';
import PageSurface from './page_surface';
import {PAGE_TYPE_OPTIONS} from './page_types';

export default function EmptyBook({onAddPage}) {
  return (
    <PageSurface>
      <EmptyState
        icon={BookOpenIcon}
        title="No pages yet"
        message="Choose how this book begins.">
        {PAGE_TYPE_OPTIONS.map(({value, ...option}) => (
          <OptionRow
            key={value}
            {...option}
            isRaised
            onPress={() => onAddPage(value)}
          />
        ))}
      </EmptyState>
    </PageSurface>
  );
}
