import phonenumbers


def normalize_phone(text: str, *, region: str) -> str | None:
    """Return `text` in E.164, or None if it is not a possible number in `region` or abroad."""
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException:
        return None
    reason = phonenumbers.is_possible_number_with_reason(number)
    if reason != phonenumbers.ValidationResult.IS_POSSIBLE:
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
