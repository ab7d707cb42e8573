"""Converts the rows of an import into unsaved contacts."""

from collections import defaultdict
from collections.abc import Callable
from functools import partial
from typing import Any, TypeVar

from rest_framework.exceptions import ValidationError

from slatebook.contact_files import cells as cell_values
from slatebook.contact_files.cells import CellError, Reason
from slatebook.contact_files.models import ColumnTarget, ContactImport
from slatebook.contact_files.tables import MAX_CELL_LENGTH
from slatebook.contacts.custom_values import MAX_TEXT_LENGTH, CustomValue, validate_custom_value
from slatebook.contacts.models import MAX_TAG_COUNT, MAX_TAG_LENGTH, Contact, CustomField
from slatebook.contacts.services import build_full_name, deduplicate_labels, prepare_contact
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member

ValueT = TypeVar("ValueT")

CONTACT_TYPES = {"lead": "lead", "prospect": "lead", "client": "client", "customer": "client"}
LIMITED_FIELDS = ["first_name", "last_name", "company", "email"]


class RowConverter:
    def __init__(self, contact_import: ContactImport, actor: Member) -> None:
        self.contact_import = contact_import
        self.actor = actor
        self.custom_fields = list(CustomField.objects.filter_by_access(actor))
        self.owners = {
            label.casefold(): member
            for member in Member.objects.filter_by_access(actor).filter_active()
            for label in (member.name, member.email)
            if label and actor.has_access(Access.ALL_CONTACTS)
        }
        # By target, or by custom field ID. Outlook lists the mobile number after the others.
        self.columns: dict[str, list[dict[str, Any]]] = defaultdict(list)
        for column in sorted(contact_import.columns, key=is_mobile_column, reverse=True):
            self.columns[column["custom_field_id"] or column["target"]].append(column)

    def build_contact(self, cells: list[str]) -> Contact:
        """Raise `CellError` if the row is refused."""
        if any(cells[len(self.contact_import.columns) :]):
            raise CellError(Reason.EXTRA_CELLS)
        first_name, last_name = self.read_names(cells)
        parse_phone = partial(cell_values.parse_phone, region=self.actor.workspace.phone_region)
        email = self.parse_cell(cells, ColumnTarget.EMAIL, cell_values.parse_email)
        phone = self.parse_cell(cells, ColumnTarget.PHONE, parse_phone)
        contact_type = self.parse_cell(cells, ColumnTarget.TYPE, parse_contact_type)
        contact = Contact(
            workspace_id=self.actor.workspace_id,
            source=Contact.Source.IMPORT,
            first_name=first_name,
            last_name=last_name,
            email=email or "",
            phone=phone or "",
            company=self.read_text(cells, ColumnTarget.COMPANY),
            type=contact_type or self.contact_import.default_type,
            tags=self.read_tags(cells),
            owner=self.find_owner(cells),
            custom_values={
                str(field.id): self.read_custom_value(cells, field) for field in self.custom_fields
            },
        )
        check_contact(contact)
        prepare_contact(contact)
        return contact

    def list_cells(self, cells: list[str], key: str) -> list[tuple[str, str]]:
        """Return the header and text of each filled cell that is mapped to `key`."""
        return [
            (column["header"], cells[column["index"]])
            for column in self.columns[key]
            if column["index"] < len(cells) and cells[column["index"]]
        ]

    def read_text(self, cells: list[str], key: str) -> str:
        return next((text for _, text in self.list_cells(cells, key)), "")

    def parse_cell(
        self, cells: list[str], key: str, parse: Callable[[str], ValueT]
    ) -> ValueT | None:
        """Return the first value that parses, or raise the first cell's error if none does."""
        errors = []
        for header, text in self.list_cells(cells, key):
            try:
                if len(text) > MAX_TEXT_LENGTH:
                    raise CellError(Reason.TOO_LONG)
                return parse(text)
            except CellError as error:
                if not cell_values.is_empty_marker(text):
                    errors.append(CellError(error.reason, header=header, value=text))
        if errors:
            raise errors[0]
        return None

    def read_names(self, cells: list[str]) -> tuple[str, str]:
        first_name = self.read_text(cells, ColumnTarget.FIRST_NAME)
        last_name = self.read_text(cells, ColumnTarget.LAST_NAME)
        if first_name or last_name:
            return first_name, last_name
        return cell_values.split_full_name(self.read_text(cells, ColumnTarget.FULL_NAME))

    def read_full_name(self, cells: list[str]) -> str:
        return build_full_name(*self.read_names(cells))

    def read_tags(self, cells: list[str]) -> list[str]:
        tags = []
        for header, text in self.list_cells(cells, ColumnTarget.TAGS):
            tags += cell_values.split_tags(text)
            if len(text) >= MAX_CELL_LENGTH or any(len(tag) > MAX_TAG_LENGTH for tag in tags):
                raise CellError(Reason.TOO_LONG, header=header, value=text)
        return deduplicate_labels(tags)

    def find_owner(self, cells: list[str]) -> Member | None:
        """A blank cell in an owner column means unassigned; otherwise the default is the actor."""
        label = self.read_text(cells, ColumnTarget.OWNER).casefold()
        if self.owners and self.columns[ColumnTarget.OWNER] and not label:
            return None
        return self.owners.get(label, self.actor)

    def read_custom_value(self, cells: list[str], field: CustomField) -> CustomValue | None:
        return self.parse_cell(cells, str(field.id), partial(self.parse_custom_value, field))

    def parse_custom_value(self, field: CustomField, text: str) -> CustomValue | None:
        match field.kind:
            case CustomField.Kind.DATE:
                return str(cell_values.parse_date(text, date_order=self.contact_import.date_order))
            case CustomField.Kind.SELECT:
                return find_option(field, text)
            case CustomField.Kind.NUMBER:
                separator = self.contact_import.decimal_separator
                number = cell_values.parse_number(text, decimal_separator=separator)
                try:
                    return validate_custom_value(field, number, member=self.actor)
                except ValidationError as error:
                    raise CellError(Reason.INVALID_NUMBER) from error
            case CustomField.Kind.VIDEO:
                try:
                    return validate_custom_value(field, text, member=self.actor)
                except ValidationError:
                    # A file holds only the video's ID, which means nothing in another workspace.
                    return None
            case _:
                return text


def is_mobile_column(column: dict[str, Any]) -> bool:
    return any(word in column["header"].casefold() for word in ("mobile", "cell"))


def parse_contact_type(text: str) -> str:
    if text.casefold() not in CONTACT_TYPES:
        raise CellError(Reason.INVALID_TYPE)
    return CONTACT_TYPES[text.casefold()]


def find_option(field: CustomField, text: str) -> str:
    for option in field.options:
        if option.casefold() == text.casefold():
            return str(option)
    raise CellError(Reason.UNKNOWN_OPTION)


def check_contact(contact: Contact) -> None:
    if not (contact.first_name or contact.last_name):
        raise CellError(Reason.NAME_REQUIRED)
    if not (contact.email or contact.phone):
        raise CellError(Reason.ADDRESS_REQUIRED)
    if len(contact.tags) > MAX_TAG_COUNT:
        raise CellError(Reason.TOO_MANY_TAGS)
    for name in LIMITED_FIELDS:
        field: Any = Contact._meta.get_field(name)
        if len(getattr(contact, name)) > field.max_length:
            raise CellError(Reason.TOO_LONG, value=getattr(contact, name))
