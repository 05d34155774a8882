import SectionLabel from '../common/SectionLabel';

/** A `SectionLabel` for a `RowList`. Its row has a fixed height, so it shrinks instead of wrapping. */
export default function RowLabel({ children }) {
  return (
    <SectionLabel numberOfLines={1} adjustsFontSizeToFit>
      {children}
    </SectionLabel>
  );
}
