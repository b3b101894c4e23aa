from turnout.mail.mailer import Mail, SmtpMailer
from turnout.settings import SmtpSettings


def create_mailer(smtp_url):
    return SmtpMailer(SmtpSettings(smtp_url=smtp_url, mail_from="Turnout <hello@example.com>"))


async def send_sample_mail(smtp_url, recipient="zoe@example.com"):
    mail = Mail(recipient, subject="Hello", text="Hello", html="<p>Hello</p>", attachment=None)
    await create_mailer(smtp_url).send_mail(mail)
