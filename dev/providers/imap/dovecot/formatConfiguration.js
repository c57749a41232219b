import { LOOPBACK_HOST } from '../../../ports.js';

const formatMailbox = ([name, attribute = '']) => `
  mailbox "${name}" {
    special_use = ${attribute}
  }`;

/** Returns a configuration for Dovecot 2.3 that keeps every file in `directory`. */
export function formatConfiguration({ directory, port, owner, profile, hasCertificate }) {
  const { capabilities = '', prefix = '', mailboxes } = profile;
  return `
protocols = imap
listen = ${LOOPBACK_HOST}
ssl = ${hasCertificate ? 'yes' : 'no'}
${hasCertificate ? `ssl_cert = <${directory}/tls.pem\nssl_key = <${directory}/tls.pem` : ''}
disable_plaintext_auth = no
auth_failure_delay = 0
auth_username_chars =
base_dir = ${directory}/run
state_dir = ${directory}/state
log_path = /dev/stderr
mail_location = maildir:~/Maildir:LAYOUT=fs:UTF-8
mail_fsync = never
mail_max_userip_connections = 100
first_valid_uid = 1
imap_capability = ${capabilities}
default_internal_user = ${owner.user}
default_internal_group = ${owner.group}
default_login_user = ${owner.user}
passdb {
  driver = passwd-file
  args = ${directory}/mail/%u/passwd
}
userdb {
  driver = static
  args = uid=${owner.uid} gid=${owner.gid} home=${directory}/mail/%u
}
service anvil {
  chroot =
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${port}
  }
  inet_listener imaps {
    port = 0
  }
}
namespace inbox {
  inbox = yes
  prefix = ${prefix}
  separator = ${prefix.at(-1) ?? '/'}
  ${Object.values(mailboxes).map(formatMailbox).join('')}
}
`;
}
