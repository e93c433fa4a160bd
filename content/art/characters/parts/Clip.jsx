import { useId } from 'react';

export function Clip({ d, children }) {
  const id = useId();
  return (
    <g>
      <clipPath id={id}>
        <path d={d} />
      </clipPath>
      <g clipPath={`url(#${id})`}>{children}</g>
    </g>
  );
}
