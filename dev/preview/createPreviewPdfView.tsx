import type { ComponentType, ReactElement } from 'react';
import type { PdfViewProps } from '@/services/device/vault/VaultDevice';

/** A4, in points. */
const PAGE = { width: 595, height: 842, margin: 48 };
const TABLE_TOP = 190;
const ROW_HEIGHT = 52;
const ACCENT_COLOR = '#004D40';

const POLICY_ROWS = [
  ['Policy number', 'TW-4471-0928'],
  ['Insured', 'Asha Verma'],
  ['Vehicle', 'Activa 6G'],
  ['Registration', 'KA 05 JN 4821'],
  ['Cover', 'Comprehensive, 1 year'],
  ['Insured value', '₹58,400'],
  ['No-claim bonus', '20%'],
  ['Premium paid', '₹1,846'],
];

function SamplePage({ scale }: { scale: number }): ReactElement {
  const { width, height, margin } = PAGE;
  return (
    <svg
      viewBox={`0 0 ${width} ${height}`}
      width={`${100 * scale}%`}
      fontFamily="sans-serif"
      fontSize={20}
      style={{ display: 'block', background: 'white' }}
    >
      <rect width={width} height={130} fill={ACCENT_COLOR} />
      <text x={margin} y={78} fontSize={32} fontWeight="bold" fill="white">
        Two-wheeler policy schedule
      </text>
      {POLICY_ROWS.map(([label, value], index) => (
        <g key={label} transform={`translate(0 ${TABLE_TOP + index * ROW_HEIGHT})`}>
          <text x={margin}>{label}</text>
          <text x={width - margin} textAnchor="end" fontWeight="bold">
            {value}
          </text>
          <line x1={margin} x2={width - margin} y1={18} y2={18} stroke="silver" />
        </g>
      ))}
      <text x={margin} y={height - 2 * margin} fontSize={16}>
        Sample page. The browser preview draws it in place of every PDF.
      </text>
    </svg>
  );
}

/** `FakePdfView` checks the file and its password; a sample page fits the width, as on the phone. */
export function createPreviewPdfView(
  FakePdfView: ComponentType<PdfViewProps>,
): ComponentType<PdfViewProps> {
  return function PreviewPdfView(props: PdfViewProps): ReactElement {
    return (
      <div style={{ overflow: 'auto' }}>
        <div hidden>
          <FakePdfView {...props} />
        </div>
        <SamplePage scale={props.scale} />
      </div>
    );
  };
}
