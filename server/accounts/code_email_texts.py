from dataclasses import dataclass

DEFAULT_LANGUAGE = "en"


@dataclass(frozen=True)
class CodeEmailText:
    subject: str
    heading: str
    instruction: str
    validity: str
    warning: str


TEXT_BY_LANGUAGE = {
    "en": CodeEmailText(
        subject="Your Layerworth sign-in code",
        heading="Your sign-in code",
        instruction="Enter this code in Layerworth to sign in and sync your workshop.",
        validity="It works once, for the next {minutes} minutes.",
        warning="Never share this code. If you did not ask for it, you can ignore this e-mail.",
    ),
    "de": CodeEmailText(
        subject="Dein Anmeldecode für Layerworth",
        heading="Dein Anmeldecode",
        instruction=(
            "Gib diesen Code in Layerworth ein, um dich anzumelden und deine Werkstatt zu "
            "synchronisieren."
        ),
        validity="Er gilt einmalig für die nächsten {minutes} Minuten.",
        warning=(
            "Gib diesen Code niemals weiter. Wenn du ihn nicht angefordert hast, kannst du diese "
            "E-Mail ignorieren."
        ),
    ),
    "es": CodeEmailText(
        subject="Tu código de acceso a Layerworth",
        heading="Tu código de acceso",
        instruction=(
            "Introduce este código en Layerworth para iniciar sesión y sincronizar tu taller."
        ),
        validity="Sirve una sola vez, durante los próximos {minutes} minutos.",
        warning="No compartas este código. Si no lo has pedido, puedes ignorar este correo.",
    ),
    "pt": CodeEmailText(
        subject="Seu código de acesso ao Layerworth",
        heading="Seu código de acesso",
        instruction="Digite este código no Layerworth para entrar e sincronizar sua oficina.",
        validity="Ele vale uma única vez, nos próximos {minutes} minutos.",
        warning="Nunca compartilhe este código. Se você não o pediu, pode ignorar este e-mail.",
    ),
}
