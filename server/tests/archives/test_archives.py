import json
from datetime import timedelta
from io import BytesIO
from zipfile import ZIP_BZIP2, ZIP_DEFLATED, ZipFile

import pytest

from dev.sample_data import DEFAULT_START, build_samples, build_upload
from logbook.archives import format as archive_format
from logbook.archives import tasks
from logbook.archives.models import ArchiveJob
from logbook.archives.storage import get_account_directory
from logbook.results.models import Result
from tests.builders import NEWER_INSTANT, OLDER_INSTANT, count_rows, edit_workout, expire_rows
from tests.clients import get_page_text

MANIFEST = {"format": "splitline-logbook", "version": 1}
SAMPLES = build_samples(20)


def build_archive(*uploads, manifest=MANIFEST, compression=ZIP_DEFLATED):
    buffer = BytesIO()
    with ZipFile(buffer, "w", compression) as archive:
        if manifest:
            archive.writestr("manifest.json", json.dumps(manifest))
        for index, upload in enumerate(uploads):
            archive.writestr(f"results/{index}.json", json.dumps(upload | {"samples": SAMPLES}))
    return buffer.getvalue()


def start_export(browser):
    """Returns the path of the job's page."""
    return browser.submit_form("/archives/export").headers["location"]


def export_archive(browser):
    return browser.get(f"{start_export(browser)}/download").content


def upload_archive(browser, content):
    files = {"archive": ("logbook.zip", content)}
    return browser.submit_form("/archives/import", files=files, follow_redirects=True)


def import_archive(browser, content):
    """Returns the text of the job's page."""
    return get_page_text(upload_archive(browser, content))


class TestExport:
    def test_anonymous_user_is_sent_to_sign_in(self, anonymous_browser):
        assert start_export(anonymous_browser) == "/sign-in"

    def test_entry_has_the_shape_of_the_api(self, phone, browser):
        upload = build_upload()
        phone.create_result(upload, SAMPLES)
        archive = ZipFile(BytesIO(export_archive(browser)))
        entry = json.loads(archive.read(f"results/{upload['workout']['id']}.json"))
        assert entry == upload | {"samples": SAMPLES}

    def test_omits_results_of_another_account(self, other_phone, browser):
        other_phone.create_result()
        assert ZipFile(BytesIO(export_archive(browser))).namelist() == ["manifest.json"]

    @pytest.mark.parametrize("suffix", ["", "/download"])
    def test_is_not_found_for_another_account(self, browser, other_browser, suffix):
        assert other_browser.get(start_export(browser) + suffix).status_code == 404

    def test_is_listed_only_for_its_account(self, browser, other_browser):
        job_path = start_export(browser)
        assert job_path in browser.get("/archives").text
        assert job_path not in other_browser.get("/archives").text

    def test_expired_archive_is_not_found(self, browser):
        job_path = start_export(browser)
        expire_rows(ArchiveJob)
        assert browser.get(f"{job_path}/download").status_code == 404

    def test_page_reloads_while_the_job_waits(self, browser, monkeypatch):
        monkeypatch.setattr(tasks.run_archive_job, "delay", lambda job_id: None)
        assert 'http-equiv="refresh"' in browser.get(start_export(browser)).text

    def test_unwritable_directory_fails_the_job(self, browser, override_setting, tmp_path):
        (tmp_path / "file").touch()
        override_setting("archive_directory", tmp_path / "file")
        assert "couldn't be made" in get_page_text(browser.get(start_export(browser)))


class TestImport:
    def test_anonymous_user_is_sent_to_sign_in(self, anonymous_browser):
        assert upload_archive(anonymous_browser, build_archive()).url.path == "/sign-in"

    def test_moves_a_workout_unchanged(self, phone, browser, other_phone, other_browser):
        original = phone.get_result(phone.create_result(samples=SAMPLES)).json()
        import_archive(other_browser, export_archive(browser))
        [summary] = other_phone.list_changes()["results"]
        assert other_phone.get_result(summary["id"]).json() == original | {"id": summary["id"]}

    def test_second_import_adds_nothing(self, browser):
        archive = build_archive(build_upload())
        assert "Added 1 Updated 0 Already here 0" in import_archive(browser, archive)
        assert "Added 0 Updated 0 Already here 1" in import_archive(browser, archive)

    @pytest.mark.parametrize(
        ("updated_at", "expected_name"), [(NEWER_INSTANT, "Archived"), (OLDER_INSTANT, "Stored")]
    )
    def test_newer_version_wins(self, phone, browser, updated_at, expected_name):
        upload = build_upload(name="Stored")
        result_id = phone.create_result(upload)
        archived = edit_workout(upload, name="Archived", updatedAt=updated_at)
        import_archive(browser, build_archive(archived))
        assert phone.get_result(result_id).json()["workout"]["name"] == expected_name

    @pytest.mark.parametrize(
        ("offset_seconds", "has_time_of_day", "expected_count"),
        [(60, True, 1), (61, True, 2), (3600, False, 1)],
    )
    def test_match_under_another_uuid_is_skipped_unless_its_start_differs(
        self, phone, browser, offset_seconds, has_time_of_day, expected_count
    ):
        phone.create_result()
        started_at = DEFAULT_START + timedelta(seconds=offset_seconds)
        upload = build_upload(started_at=started_at, hasTimeOfDay=has_time_of_day)
        import_archive(browser, build_archive(upload))
        assert count_rows(Result) == expected_count

    def test_equal_workouts_of_one_archive_are_both_kept(self, browser):
        import_archive(browser, build_archive(build_upload(), build_upload()))
        assert count_rows(Result) == 2

    def test_one_invalid_entry_prevents_the_whole_import(self, browser):
        text = import_archive(browser, build_archive(build_upload(), build_upload(kind="demo")))
        assert "results/1.json isn't valid (workout.kind" in text
        assert count_rows(Result) == 0

    @pytest.mark.parametrize(
        ("content", "expected_reason"),
        [
            pytest.param(b"", "isn't a Splitline logbook archive", id="empty"),
            pytest.param(build_archive()[:-9], "isn't a Splitline logbook archive", id="truncated"),
            pytest.param(build_archive(manifest=None), "isn't a Splitline", id="no manifest"),
            pytest.param(build_archive(manifest=MANIFEST | {"version": 2}), "version", id="newer"),
            pytest.param(build_archive(compression=ZIP_BZIP2), "compression", id="bzip2"),
        ],
    )
    def test_invalid_file_is_explained(self, browser, content, expected_reason):
        assert expected_reason in import_archive(browser, content)

    def test_corrupt_entry_is_explained(self, browser):
        content = bytearray(build_archive(build_upload()))
        content[400] ^= 0xFF
        assert "results/0.json is damaged" in import_archive(browser, bytes(content))

    def test_unpacked_size_is_limited(self, browser, override_setting):
        override_setting("max_unpacked_archive_bytes", 1000)
        assert "unpacks to more than" in import_archive(browser, build_archive(build_upload()))

    def test_entry_size_is_limited(self, browser, monkeypatch):
        monkeypatch.setattr(archive_format, "MAX_ENTRY_BYTES", 1000)
        assert "is larger than" in import_archive(browser, build_archive(build_upload()))

    def test_upload_size_is_limited(self, browser, override_setting):
        override_setting("max_archive_bytes", 1000)
        assert upload_archive(browser, bytes(2000)).status_code == 413

    def test_uploaded_file_is_deleted_afterwards(self, browser, account):
        import_archive(browser, build_archive())
        assert list(get_account_directory(account.id).iterdir()) == []
