import { min } from 'd3-array';
import { startTransition, use, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TOUCH_TARGET } from '@/shared/theme';
import { PageScrollContext } from '../hooks/usePageScroll';

/** A marathon is drawn whole. */
const MOST_DRAWN_WHOLE = 45;
const ROWS_A_BLOCK = 10;

/**
 * A table's rows as a virtual list inside the scrolling page: only those within a screen of the visible ones are
 * mounted. A FlatList nested in the page would lose its place in a browser, and cannot scroll to a far row.
 * @param {{rows: object[], keptRow?: object, renderRow: (row: object) => import('react').ReactNode}} props
 *   `keptRow` is mounted wherever it lies, so that the page can scroll to it
 */
export function VirtualRows(props) {
  return props.rows.length > MOST_DRAWN_WHOLE ? <RowBlocks {...props} /> : props.rows.map(props.renderRow);
}

/** Each block's rows and height. One that was never drawn is guessed from the lowest rows, which are closed ones. */
function layOutBlocks(rows, measuredHeights) {
  const blocks = [];
  for (let from = 0; from < rows.length; from += ROWS_A_BLOCK)
    blocks.push(rows.slice(from, from + ROWS_A_BLOCK));
  const rowHeight = min(blocks, (block, k) => measuredHeights[k] / block.length) ?? TOUCH_TARGET;
  let bottom = 0;
  return blocks.map((block, k) => {
    const height = measuredHeights[k] ?? block.length * rowHeight;
    bottom += height;
    return { rows: block, height, top: bottom - height, bottom };
  });
}

function RowBlocks({ rows, keptRow, renderRow }) {
  const pageScroll = use(PageScrollContext);
  const screenHeight = useWindowDimensions().height;
  const list = useRef(null);
  const [measuredHeights, setMeasuredHeights] = useState({});
  const [first, setFirst] = useState(0);
  const [last, setLast] = useState(0);
  const blocks = useMemo(() => layOutBlocks(rows, measuredHeights), [rows, measuredHeights]);

  const follow = useCallback(() => {
    if (!list.current) return;
    pageScroll.measureTop(list.current, (listTop) =>
      startTransition(() => {
        setFirst(blocks.filter(({ bottom }) => listTop + bottom < -screenHeight).length);
        setLast(blocks.findLastIndex(({ top }) => listTop + top < 2 * screenHeight));
      }),
    );
  }, [pageScroll, blocks, screenHeight]);
  useEffect(() => {
    follow();
    return pageScroll.subscribe(follow);
  }, [pageScroll, follow]);

  // The first block gives the rows' height, and a far row's place is known only from that.
  const isDrawn = (block, k) =>
    measuredHeights[0] ? (k >= first && k <= last) || block.rows.includes(keptRow) : k === 0;

  function keepHeight(k, height) {
    // A page on a hidden screen measures 0.
    if (height > 0) setMeasuredHeights((known) => (known[k] === height ? known : { ...known, [k]: height }));
  }

  return (
    <View ref={list} collapsable={false} onLayout={follow}>
      {blocks.map((block, k) =>
        isDrawn(block, k) ? (
          <View
            key={k}
            testID="row-block"
            onLayout={({ nativeEvent }) => keepHeight(k, nativeEvent.layout.height)}
          >
            {block.rows.map(renderRow)}
          </View>
        ) : (
          <View key={`space-${k}`} style={{ height: block.height }} />
        ),
      )}
    </View>
  );
}
