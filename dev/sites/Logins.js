const MAIL_ACCOUNTS = [
  { userName: 'personal', password: 'coral-path', statement: 'account,balance\npersonal,128.40\n' },
  { userName: 'work', password: 'indigo-desk', statement: 'account,balance\nwork,9310.00\n' }
];
const HTTP_LOGIN = { userName: 'staff', password: 'open-door' };
const SIGN_IN_TOKEN = 'token-4821';

module.exports = { MAIL_ACCOUNTS, HTTP_LOGIN, SIGN_IN_TOKEN };
