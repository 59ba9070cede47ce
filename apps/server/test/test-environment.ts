export const TEST_ENVIRONMENT = {
  DATABASE_URL: 'postgresql://127.0.0.1/unused',
  SIGNING_SECRET: 'test-signing-secret-of-32-or-more-characters',
  MEDIA_DIRECTORY: 'unused',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Form Coach <sign-in@example.com>',
  LOG_LEVEL: 'silent',
  DATABASE_POOL_SIZE: '5',
};
