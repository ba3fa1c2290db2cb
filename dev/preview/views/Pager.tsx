import {
  useImperativeHandle,
  useRef,
  useState,
  type PointerEvent,
} from 'react';
import { View } from 'react-native';
import type { PagerProps } from '../../../src/services/views';
import './views.css';

const DRAG_THRESHOLD_PIXELS = 8;
const PAGE_TURN_PIXELS = 50;

/** A horizontal pager that follows a mouse drag or a touch. */
export function Pager({ ref, style, children, onPageChange }: PagerProps) {
  const [pageIndex, setPageIndex] = useState(0);
  const [dragOffset, setDragOffset] = useState(0);
  const dragStartX = useRef<number | null>(null);

  function setPage(index: number): void {
    if (index !== pageIndex && index >= 0 && index < children.length) {
      setPageIndex(index);
      onPageChange(index);
    }
  }

  function updateDrag(event: PointerEvent): void {
    if (dragStartX.current === null || event.buttons === 0) {
      return;
    }
    const offset = event.clientX - dragStartX.current;
    if (Math.abs(offset) > DRAG_THRESHOLD_PIXELS) {
      // Capturing the pointer keeps the drag from ending as a press on a page.
      event.currentTarget.setPointerCapture(event.pointerId);
      setDragOffset(offset);
    }
  }

  function endDrag(): void {
    if (Math.abs(dragOffset) > PAGE_TURN_PIXELS) {
      setPage(pageIndex - Math.sign(dragOffset));
    }
    dragStartX.current = null;
    setDragOffset(0);
  }

  useImperativeHandle(ref, () => ({ setPage }));

  return (
    <View style={style}>
      <div
        className="pager"
        onPointerDown={event => {
          dragStartX.current = event.clientX;
        }}
        onPointerMove={updateDrag}
        onPointerUp={endDrag}
        onPointerCancel={endDrag}
      >
        <div
          className="pager-track"
          data-dragging={dragOffset !== 0}
          style={{ left: `calc(${-100 * pageIndex}% + ${dragOffset}px)` }}
        >
          {children.map((page, index) => (
            <div
              key={page.key}
              className="pager-page"
              inert={index !== pageIndex}
              aria-hidden={index !== pageIndex}
            >
              {page}
            </div>
          ))}
        </div>
      </div>
    </View>
  );
}
