import { formatNaira } from '@zaure/domain/money';
import type { ValueLine } from '@zaure/domain/priceLines';
import {
  listReceiptAmounts,
  listReceiptDetails,
  RECEIPT_FOOTNOTE,
  RECEIPT_WARNINGS,
  type Receipt,
} from '@zaure/domain/receipts';
import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { applyFont, BOLD_FONT, REGULAR_FONT, toPrintableText } from './receiptFonts';

const COLORS = {
  text: '#0F172A',
  textMuted: '#5B6676',
  border: '#E5E9EF',
  brand: '#066FAE',
  warning: '#92400E',
  azure: '#10A0F7',
  mint: '#01E8AD',
};

const LOGO_PATH =
  'M27.2 5.7a7.5 7.5 0 0 1 9.6 0l18.5 15.4A7.5 7.5 0 0 1 58 26.9V53a7 7 0 0 1-7 7h-8V39a11 11 0 0 0-22 0v21h-8a7 7 0 0 1-7-7V26.9a7.5 7.5 0 0 1 2.7-5.8z';

// Lengths are in points on an A4 page.
const PAGE_WIDTH = 595.28;
const MARGIN = 56;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const BANNER_HEIGHT = 96;
const VALUE_OFFSET = 110;
const LINE_GAP = 9;

function drawBanner(document: PDFKit.PDFDocument): void {
  const gradient = document
    .linearGradient(0, 0, PAGE_WIDTH, 0)
    .stop(0, COLORS.azure)
    .stop(1, COLORS.mint);
  document.rect(0, 0, PAGE_WIDTH, BANNER_HEIGHT).fill(gradient);
  document
    .save()
    .translate(MARGIN - 3, 30)
    .scale(0.5)
    .path(LOGO_PATH)
    .fill(COLORS.text)
    .restore();
  applyFont(document, BOLD_FONT).fillColor(COLORS.text);
  document.fontSize(24).text('Zaure', MARGIN + 36, 32);
  document.fontSize(16).text('Receipt', MARGIN, 38, { align: 'right' });
}

function drawHeadline(document: PDFKit.PDFDocument, receipt: Receipt): void {
  applyFont(document, REGULAR_FONT).fontSize(12).fillColor(COLORS.textMuted);
  document.text(`Reference ${receipt.reference}`, MARGIN, BANNER_HEIGHT + 36);
  applyFont(document, BOLD_FONT)
    .fontSize(32)
    .fillColor(COLORS.text)
    .text(formatNaira(receipt.totalKobo));

  const warning = RECEIPT_WARNINGS[receipt.bookingStatus];
  if (warning) document.fontSize(12).fillColor(COLORS.warning).text(warning);
}

function drawDivider(document: PDFKit.PDFDocument): void {
  document.rect(MARGIN, document.y + LINE_GAP, CONTENT_WIDTH, 1).fill(COLORS.border);
  document.y += 3 * LINE_GAP;
}

function drawLine(document: PDFKit.PDFDocument, { label, value, isTotal }: ValueLine): void {
  const { text, font } = toPrintableText(value);
  const fontSize = isTotal ? 15 : 12;
  // The label and the value share a baseline, since their fonts can differ in ascent.
  const baselineY = document.y + fontSize;

  applyFont(document, isTotal ? BOLD_FONT : REGULAR_FONT)
    .fontSize(fontSize)
    .fillColor(isTotal ? COLORS.text : COLORS.textMuted)
    .text(label, MARGIN, baselineY, { baseline: 'alphabetic' });
  applyFont(document, font)
    .fillColor(isTotal ? COLORS.brand : COLORS.text)
    .text(text, MARGIN + VALUE_OFFSET, baselineY, { baseline: 'alphabetic', align: 'right' });
  document.y += LINE_GAP - fontSize;
}

export function renderReceiptPdf(receipt: Receipt): Promise<Buffer> {
  const document = new PdfDocument({
    size: 'A4',
    margin: MARGIN,
    lang: 'en-NG',
    info: { Title: `Zaure receipt ${receipt.reference}`, Author: 'Zaure' },
  });

  drawBanner(document);
  drawHeadline(document, receipt);
  for (const lines of [listReceiptDetails(receipt), listReceiptAmounts(receipt)]) {
    drawDivider(document);
    lines.forEach((line) => drawLine(document, line));
  }
  drawDivider(document);
  applyFont(document, REGULAR_FONT).fontSize(10).fillColor(COLORS.textMuted);
  document.text(RECEIPT_FOOTNOTE, MARGIN).text(`Payment reference ${receipt.providerRef}`);

  document.end();
  return buffer(document);
}
