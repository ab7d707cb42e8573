import pytest

from slatebook.contact_files import cells, tables
from slatebook.contacts.models import Contact

PLAIN = "First name,Last name,E-mail,Phone\nZoë,O’Neill,zoe@example.com,07700 900123\n"
ZOE = ("Zoë", "O’Neill", "zoe@example.com", "+447700900123")
FILES = {
    "byte order mark and CRLF": PLAIN.replace("\n", "\r\n").encode("utf-8-sig"),
    "semicolons": PLAIN.replace(",", ";"),
    "UTF-16 with tabs": PLAIN.replace(",", "\t").encode("utf-16"),
    "Windows-1252": PLAIN.encode("cp1252"),
    "title and empty rows": f"Contacts,,,\nExported 3 May, 2026\n\n{PLAIN},,,\n\n",
    "repeated header": PLAIN + PLAIN.splitlines()[0],
    "full name": "NAME,EMAIL ADDRESS,MOBILE\nZoë O’Neill,Zoe <ZOE@example.com>,7700900123",
    "name and surname": "Name,Surname,Mail,Tel.\nZoë,O’Neill,zoe@example.com,07700900123 (work)",
    "Google": (
        "First Name,Last Name,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Value\n"
        "Zoë,O’Neill,* myContacts,* Home,zoe@example.com ::: z@example.com,07700 900123 ::: 1"
    ),
    "Outlook": (
        "First Name,Last Name,Business Fax,Business Phone,Mobile Phone,E-mail Address,E-mail Type\n"
        "Zoë,O’Neill,020 7946 0001,020 7946 0958,07700 900123,zoe@example.com,SMTP"
    ),
    "iPhone": (
        "BEGIN:VCARD\r\nVERSION:3.0\r\nN:O’Neill;Zoë;;;\r\nFN:Zoë O’Neill\r\n"
        "item1.EMAIL;type=INTERNET;type=pref:zoe@exam\r\n ple.com\r\n"
        "TEL;type=HOME:020 7946 0958\r\n"
        "TEL;type=CELL;type=VOICE:07700\u00a0900123\r\nEND:VCARD\r\n"
    ),
    "Android": (
        "BEGIN:VCARD\nVERSION:2.1\n"
        "N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:O=E2=80=99Neill;=\nZo=C3=AB;;;\n"
        "TEL;CELL:07700900123\nEMAIL;HOME:zoe@example.com\nEND:VCARD\n"
    ),
    "vCard 4": (
        "BEGIN:VCARD\nVERSION:4.0\nFN:Zoë O’Neill\nEMAIL:zoe@example.com\n"
        "TEL;VALUE=uri:tel:+44-7700-900123;ext=5\nEND:VCARD"
    ),
}


def list_contacts():
    return list(Contact.objects.values_list("first_name", "last_name", "email", "phone"))


@pytest.mark.parametrize("name", FILES)
def test_file_imports_as_saved(import_file, name):
    assert import_file(FILES[name])["refusedRows"] == []
    assert list_contacts() == [ZOE]


@pytest.mark.parametrize("name", ["Иван", "€5", "🎬"])
def test_short_utf8_file_is_not_read_as_windows_1252(import_file, name):
    import_file(f"Name,Email\n{name},m@example.com\n")
    assert Contact.objects.get().first_name == name


def test_file_without_a_header_keeps_its_first_row(import_file):
    import_file(
        "Zoë O’Neill,zoe@example.com,07700 900123", columns=[{"index": 0, "target": "full_name"}]
    )
    assert list_contacts() == [ZOE]


def test_incomplete_vcards_give_three_contacts_and_one_named_error(import_file):
    cards = [
        "N:Testa;;;;\nTEL:020 7946 0958",
        "FN:Mia Stone\nEMAIL:mia@example.com",
        "FN:Jon Hale\nEMAIL:jon@example.com\nPHOTO;VALUE=uri:https://photos.invalid/jon.jpg",
        "FN:Elif Polat",
    ]
    result = import_file("".join(f"BEGIN:VCARD\n{card}\nEND:VCARD\n" for card in cards))
    assert result["createdCount"] == 3
    assert [(row["name"], row["reason"]) for row in result["refusedRows"]] == [
        ("Elif Polat", "address_required")
    ]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "empty_file"),
        (b"Name,Email\n", "empty_file"),
        (b"PK\x03\x04\x14\x00\x06\x00\x08\x00", "unsupported_file"),
        (b"a," * 201, "too_many_columns"),
        (b"BEGIN:VCARD\nFN;CHARSET=nope;ENCODING=QUOTED-PRINTABLE:=41", "unreadable_file"),
    ],
)
def test_unusable_file_is_refused(upload_file, content, expected_code):
    assert upload_file(content).json()["code"] == expected_code


def test_unclosed_quote_names_its_line(upload_file):
    response = upload_file('Name,Email\n"Mia,mia@example.com\nJon,jon@example.com\n')
    assert response.json()["details"] == {"lineNumber": 2}


def test_oversized_file_is_refused(upload_file):
    response = upload_file(b"x" * (tables.MAX_FILE_BYTES + 1))
    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


@pytest.mark.parametrize(("row_count", "expected_status"), [(2, 201), (3, 413)])
@pytest.mark.parametrize(("header", "row"), [("Name\n", "Mia\n"), ("", "BEGIN:VCARD\nEND:VCARD\n")])
def test_row_count_is_limited(upload_file, monkeypatch, header, row, row_count, expected_status):
    monkeypatch.setattr(tables, "MAX_ROW_COUNT", 2)
    assert upload_file(header + row * row_count).status_code == expected_status


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Cher", ("Cher", "")),
        ("Nwosu, Amara", ("Amara", "Nwosu")),
        ("Amara & Tom  Nwosu", ("Amara & Tom", "Nwosu")),
        ("Eva van der Berg", ("Eva", "van der Berg")),
        ("Sam Whitlock, Jr.", ("Sam", "Whitlock, Jr.")),
    ],
)
def test_full_name_is_split(text, expected):
    assert cells.split_full_name(text) == expected


@pytest.mark.parametrize(
    ("text", "separator", "expected"),
    [
        ("£4,800.50", "", 4800.5),
        ("1,5", "point", 1.5),
        ("1.234", "comma", 1234),
        ("1 200", "", 1200),
    ],
)
def test_number_is_parsed(text, separator, expected):
    assert cells.parse_number(text, decimal_separator=separator) == expected


@pytest.mark.parametrize(
    ("text", "order"),
    [
        ("2027-06-12 00:00:00", ""),
        ("12th June 2027", ""),
        ("12/6/27", "day_first"),
        ("06/12/2027", "month_first"),
    ],
)
def test_date_is_parsed(text, order):
    assert str(cells.parse_date(text, date_order=order)) == "2027-06-12"
