"""The fields of the public lead form. Labels and errors are read by the studio's clients."""

from datetime import date
from typing import Any

from django import forms
from django.core.validators import MaxValueValidator, MinValueValidator

from slatebook.core.phone_numbers import normalize_phone

MAX_MESSAGE_LENGTH = 4000
MIN_EVENT_DATE = date(1970, 1, 1)
MAX_EVENT_DATE = date(2099, 12, 31)
DATE_ERROR = "Check the day, month and year."
LENGTH_ERROR = "Use at most %(limit_value)d characters."


class MultilineField(forms.CharField):
    def to_python(self, value: Any) -> str:
        """Count a line break as one character, as the browser's `maxlength` does."""
        return str(super().to_python(value)).replace("\r\n", "\n")


class LeadForm(forms.Form):
    name = forms.CharField(
        label="Your name",
        max_length=100,
        error_messages={"required": "Enter your name.", "max_length": LENGTH_ERROR},
        widget=forms.TextInput({"class": "input", "autocomplete": "name"}),
    )
    email = forms.EmailField(
        label="E-mail",
        required=False,
        max_length=254,
        error_messages={
            "invalid": "Enter an e-mail address like name@example.com.",
            "max_length": LENGTH_ERROR,
        },
        widget=forms.EmailInput({"class": "input", "autocomplete": "email"}),
    )
    phone = forms.CharField(
        label="Phone",
        required=False,
        max_length=40,
        help_text="An e-mail or a phone number is enough.",
        error_messages={"max_length": LENGTH_ERROR},
        widget=forms.TelInput({"class": "input", "autocomplete": "tel"}),
    )
    event_date = forms.DateField(
        label="Event date",
        required=False,
        input_formats=["%Y-%m-%d"],
        validators=[MinValueValidator(MIN_EVENT_DATE), MaxValueValidator(MAX_EVENT_DATE)],
        error_messages=dict.fromkeys(["invalid", "min_value", "max_value"], DATE_ERROR),
        widget=forms.DateInput(
            {"class": "input", "type": "date", "max": MAX_EVENT_DATE.isoformat()}
        ),
    )
    message = MultilineField(
        label="What would you like filmed?",
        required=False,
        max_length=MAX_MESSAGE_LENGTH,
        error_messages={"max_length": LENGTH_ERROR},
        widget=forms.Textarea({"class": "input", "rows": 4}),
    )

    def __init__(self, data: Any = None, *, phone_region: str) -> None:
        super().__init__(data)
        self.phone_region = phone_region

    def clean_name(self) -> str:
        return " ".join(self.cleaned_data["name"].split())

    def clean_email(self) -> str:
        return str(self.cleaned_data["email"]).lower()

    def clean_phone(self) -> str:
        if not self.cleaned_data["phone"]:
            return ""
        phone = normalize_phone(self.cleaned_data["phone"], region=self.phone_region)
        if phone is None:
            raise forms.ValidationError(
                "Check this number. From abroad, start with + and your country code."
            )
        return phone

    def clean(self) -> None:
        # A field that failed its own validation is absent from `cleaned_data`.
        if self.cleaned_data.get("email") == self.cleaned_data.get("phone") == "":
            self.add_error("email", "Enter an e-mail or a phone number, so that we can reply.")

    def focus_first_error(self) -> None:
        for name, field in self.fields.items():
            if name in self.errors:
                field.widget.attrs["autofocus"] = True
                return
