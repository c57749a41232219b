function listLeafParts(node, isRelated = false) {
  if (!node.type?.startsWith('multipart/')) return [{ ...node, isRelated }];
  return (node.childNodes ?? []).flatMap((child) =>
    listLeafParts(child, node.type === 'multipart/related'),
  );
}

function isAttachment({
  type = '',
  disposition,
  dispositionParameters,
  parameters,
  id,
  isRelated,
}) {
  if (/^application\/(pgp|(x-)?pkcs7)-signature$/.test(type)) return false;
  if (type.startsWith('image/') && id && (isRelated || disposition !== 'attachment')) return false;
  const hasName = Boolean(dispositionParameters?.filename ?? parameters?.name);
  return disposition === 'attachment' || hasName || !type.startsWith('text/');
}

/**
 * Reads a BODYSTRUCTURE as imapflow parses it.
 * @param {object} [bodyStructure]
 * @returns {{textPart: object | undefined, hasAttachments: boolean}}
 */
export function readBodyStructure(bodyStructure) {
  const parts = bodyStructure ? listLeafParts(bodyStructure) : [];
  const findPart = (type) =>
    parts.find((part) => part.type === type && part.size > 0 && !isAttachment(part));
  return {
    textPart: findPart('text/plain') ?? findPart('text/html'),
    hasAttachments: parts.some(isAttachment),
  };
}
