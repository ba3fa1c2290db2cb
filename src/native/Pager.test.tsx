import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerHandle } from '../services/views';
import { Pager } from './Pager';

const PAGE_STYLE = { flex: 1 };

function renderPager() {
  const ref = createRef<PagerHandle>();
  const onPageChange = jest.fn();
  render(
    <Pager ref={ref} onPageChange={onPageChange}>
      {['First', 'Second'].map(title => (
        <Text key={title} style={PAGE_STYLE}>
          {title}
        </Text>
      ))}
    </Pager>,
  );
  return { ref, onPageChange };
}

it("leaves a page's style unchanged", () => {
  renderPager();

  expect(screen.getByText('First')).toHaveProp('style', PAGE_STYLE);
});

it('reports the selected page', () => {
  const { onPageChange } = renderPager();

  fireEvent(screen.root, 'pageSelected', { nativeEvent: { position: 1 } });

  expect(onPageChange).toHaveBeenCalledWith(1);
});

it('passes setPage to the native pager', () => {
  const { ref } = renderPager();
  const pager = screen.UNSAFE_getByType(PagerView).instance as PagerView;
  const setPage = jest.spyOn(pager, 'setPage').mockImplementation();

  ref.current?.setPage(1);

  expect(setPage).toHaveBeenCalledWith(1);
});
