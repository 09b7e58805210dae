import {BRAND_COLOR, renderBrandSvg} from '@frondlet/core/brand';
import type {SendMailOptions} from 'nodemailer';
import sharp from 'sharp';
import type {MailContent} from './mail.types';

const MARK_CONTENT_ID = 'mark@frondlet';
const MARK_SIZE_PX = 40;
const FONT_FAMILY = "-apple-system,'Segoe UI',Roboto,Arial,sans-serif";

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderParagraph(text: string, style = ''): string {
  return `<p style="margin:0 0 16px;${style}">${escapeHtml(text).replaceAll('\n', '<br>')}</p>`;
}

function renderHtml(content: MailContent): string {
  const {subject, paragraphs, action, code, footnote} = content;
  const blocks = [
    `<h1 style="margin:24px 0 16px;font-size:20px;line-height:1.3">${escapeHtml(subject)}</h1>`,
    ...paragraphs.map(paragraph => renderParagraph(paragraph)),
    action &&
      `<p style="margin:24px 0"><a href="${escapeHtml(action.url)}" style="display:inline-block;padding:12px 20px;border-radius:10px;background:${BRAND_COLOR};color:#ffffff;font-weight:700;text-decoration:none">${escapeHtml(action.label)}</a></p>`,
    code && renderParagraph(code.hint, 'margin-bottom:8px'),
    code &&
      renderParagraph(
        code.value,
        'padding:12px;border-radius:8px;background:#f1f5f9;font:700 17px monospace;text-align:center',
      ),
    footnote && renderParagraph(footnote, 'color:#6b7280;font-size:13px'),
  ];
  return `<!doctype html>
<html>
<body style="margin:0;padding:24px 12px;background:#f9fafb">
<div style="max-width:480px;margin:0 auto;padding:24px 24px 8px;border:1px solid #e6e6e6;border-radius:16px;background:#ffffff;color:#1f2937;font:15px/1.5 ${FONT_FAMILY}">
<img src="cid:${MARK_CONTENT_ID}" alt="" width="${MARK_SIZE_PX}" height="${MARK_SIZE_PX}" style="vertical-align:middle">
<strong style="margin-left:8px;color:${BRAND_COLOR};font-size:18px;vertical-align:middle">Frondlet</strong>
${blocks.filter(Boolean).join('\n')}
</div>
</body>
</html>`;
}

function renderText({paragraphs, action, code, footnote}: MailContent): string {
  return [
    ...paragraphs,
    action && `${action.label}:\n${action.url}`,
    code && `${code.hint}\n${code.value}`,
    footnote,
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Most mail clients do not display SVG. */
function renderMarkPng(): Promise<Buffer> {
  return sharp(Buffer.from(renderBrandSvg())).png().toBuffer();
}

export async function renderMail(
  content: MailContent,
): Promise<SendMailOptions> {
  return {
    subject: content.subject,
    replyTo: content.replyTo,
    text: renderText(content),
    html: renderHtml(content),
    attachments: [
      ...(content.attachments ?? []),
      {
        cid: MARK_CONTENT_ID,
        filename: 'frondlet.png',
        content: await renderMarkPng(),
      },
    ],
  };
}
